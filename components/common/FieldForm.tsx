import { useState, type ComponentProps } from "react";
import { useServices } from "@/context/services";
import { useAction } from "@/hooks/useAction";
import type { Words } from "@/hooks/useWords";
import { Button } from "./Button";
import { Field } from "./Field";
import { KeepTyped } from "./KeepTyped";

interface FieldFormProps<Value> {
  field: Omit<ComponentProps<typeof Field>, "value" | "error">;
  initial?: string;
  button: Words & { unavailable?: string };
  /** What the text means, or null if it will not do. Then `error` is shown and spoken. */
  parse(text: string): Value | null;
  error: string;
  submit(value: Value): Promise<unknown>;
}

/** One field and the button that acts on it. */
export function FieldForm<Value>({
  field,
  initial = "",
  button,
  parse,
  error,
  submit,
}: FieldFormProps<Value>) {
  const { narrator } = useServices();
  const [text, setText] = useState(initial);
  const [wrong, setWrong] = useState(false);
  const { busy, run } = useAction();
  const send = () => {
    const value = parse(text);
    setWrong(value === null);
    if (value === null || button.unavailable) narrator.say(button.unavailable ?? error);
    else run(() => submit(value));
  };
  return (
    <>
      <Field
        {...field}
        value={text}
        error={wrong ? error : undefined}
        enterKeyHint="done"
        onChangeText={setText}
        onSubmitEditing={send}
      />
      <Button {...button} variant="filled" busy={busy} onPress={send} />
      <KeepTyped changed={text.trim() !== initial.trim()} />
    </>
  );
}

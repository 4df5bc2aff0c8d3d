import { use, useRef, useState } from "react";
import { View } from "react-native";
import { Button } from "@/components/common/Button";
import { Sideways } from "@/components/common/Sideways";
import { FocusContext } from "@/context/focus";
import { useLook } from "@/context/look";
import { useCondition, useServices } from "@/context/services";
import type { Formula } from "@/contract/formulas";
import { useGuide } from "@/hooks/useGuide";
import { useWords } from "@/hooks/useWords";
import { pathAfter, spotAt, spotsIn, wholeSpots, type Path, type Spot } from "@/utils/explore/formulaWalk";
import { named, spokenText } from "@/utils/explore/joinSpeech";
import type { Move } from "@/utils/explore/moves";
import { BrailleLine } from "./BrailleLine";
import { ExploreStage } from "./ExploreStage";
import { drawingOf, FormulaPicture } from "./FormulaPicture";
import { MovePad } from "./MovePad";
import { SpotCard } from "./SpotCard";

export interface Formulas {
  formulas: readonly Formula[];
  /** That of the text that holds them. */
  language: string;
}

/** A taller picture would push the current part out of sight. */
const TALL_EMS = 5;

const speechAt = ({ name, words, language }: Spot) => named(name, [{ text: words, language }]);

const cardOf = (spot: Spot) => ({
  name: spot.name,
  text: spot.words,
  language: spot.language,
  label: spokenText(speechAt(spot)),
});

/** Steps into, out of and across the parts of formulas, by the four buttons or straight to a part in the list. */
export function FormulaExplorer({ formulas, language }: Formulas) {
  const { t, words } = useWords();
  const { low } = useLook();
  const { device } = useServices();
  const screenReader = useCondition("screenReader");
  const scope = use(FocusContext);
  const guide = useGuide();
  const currentCard = useRef<View>(null);
  const firstPart = useRef<View>(null);
  const [path, setPath] = useState<Path>([0]);
  const wholes = wholeSpots(t, formulas, language);
  const spot = spotAt(t, wholes, path);
  if (!spot) return null;
  const parts = spotsIn(t, spot);

  const move = (way: Move) => {
    const next = pathAfter(path, way, formulas.length);
    const reached = spotAt(t, wholes, next);
    if (!reached) return guide.notify("warning", t(`explore.formula.${way}.edge`));
    setPath(next);
    guide.say(speechAt(reached));
  };
  const enter = (part: Spot, index: number) => {
    setPath([...path, index]);
    // A screen reader has just read this part, and will read what takes its place in the list.
    guide.say(screenReader ? [{ text: part.name }] : speechAt(part));
    scope?.moveTo(part.parts?.length ? firstPart : currentCard);
  };
  const copy = () =>
    void device.system.copy(spot.formula.latex).then(
      () => guide.notify("success", t("common.copied")),
      () => guide.notify("danger", t("errors.unexpected")),
    );

  // The student has come from hearing the whole formula, so their first swipe goes to its first part.
  const justHeard = formulas.length === 1 && path.length === 1 && parts.length > 0;
  const drawing = drawingOf(spot.formula);
  const pictureFirst = !low && (drawing?.height ?? 0) <= TALL_EMS;
  const picture = drawing && (
    <Sideways passive direction="ltr">
      <View aria-hidden>
        <FormulaPicture formula={spot.formula} language={language} />
      </View>
    </Sideways>
  );
  return (
    <ExploreStage
      position={path}
      height={760}
      notice={guide.notice}
      controls={
        <>
          {spot.nemeth ? <BrailleLine cells={spot.nemeth} /> : null}
          <MovePad kind="formula" direction="ltr" onMove={move} />
        </>
      }
      tools={<Button {...words("explore.formula.copy")} size="small" icon="copy-outline" onPress={copy} />}
    >
      {pictureFirst && picture}
      {!justHeard && (
        <SpotCard
          {...cardOf(spot)}
          current
          ref={currentCard}
          hint={t("explore.againHint")}
          onPress={() => guide.say(speechAt(spot))}
        />
      )}
      {!pictureFirst && picture}
      {parts.map((part, index) => (
        <SpotCard
          key={index}
          {...cardOf(part)}
          ref={index === 0 ? firstPart : undefined}
          hint={t("explore.formula.partHint")}
          onPress={() => enter(part, index)}
        />
      ))}
    </ExploreStage>
  );
}

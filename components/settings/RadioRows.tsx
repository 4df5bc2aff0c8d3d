import type { ReactNode } from "react";
import { View } from "react-native";
import { RowGroup } from "@/components/common/Layout";

/** Rows of which one is chosen. */
export function RadioRows({ label, children }: { label: string; children: ReactNode }) {
  return (
    <View role="radiogroup" aria-label={label} collapsable={false}>
      <RowGroup>{children}</RowGroup>
    </View>
  );
}

import { memo } from "react";
import { Paragraph, type BlockProps } from "./Paragraph";

export const BlockView = memo(function BlockView(props: BlockProps) {
  return <Paragraph {...props} />;
});

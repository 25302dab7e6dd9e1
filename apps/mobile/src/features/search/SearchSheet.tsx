import type { ComponentProps, ReactElement, ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import { SearchField } from "../../components/ui/SearchField";
import { Sheet } from "../../components/ui/Sheet";

interface Props extends ComponentProps<typeof SearchField> {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** A search field above its results. The sheet has its full height, so typing never moves the field. */
export function SearchSheet({
  title,
  onClose,
  children,
  ...fieldProps
}: Props): ReactElement {
  const { height } = useWindowDimensions();
  return (
    <Sheet title={title} onClose={onClose}>
      <View style={{ minHeight: height }}>
        <SearchField {...fieldProps} />
        {children}
      </View>
    </Sheet>
  );
}

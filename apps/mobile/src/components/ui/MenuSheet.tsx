import { Fragment, type ReactElement } from "react";
import { Divider } from "react-native-paper";
import type { IconName } from "./Icon";
import { OptionRow } from "./OptionRow";
import { Sheet } from "./Sheet";

interface MenuItem {
  icon: IconName;
  label: string;
  description?: string;
  isDestructive?: boolean;
  /** Draws a divider above the item. */
  startsGroup?: boolean;
  onPress: () => void;
}

interface Props {
  title: string;
  /** A false item is omitted. */
  items: (MenuItem | false)[];
  onClose: () => void;
}

/** A sheet of actions. Pressing one calls `onClose`, then its `onPress`. */
export function MenuSheet({ title, items, onClose }: Props): ReactElement {
  return (
    <Sheet title={title} onClose={onClose}>
      {items
        .filter(item => item !== false)
        .map(({ startsGroup, onPress, ...rowProps }) => (
          <Fragment key={rowProps.label}>
            {startsGroup && <Divider />}
            <OptionRow
              {...rowProps}
              onPress={() => {
                onClose();
                onPress();
              }}
            />
          </Fragment>
        ))}
    </Sheet>
  );
}

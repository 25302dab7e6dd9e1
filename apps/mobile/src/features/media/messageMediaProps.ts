import type { Records } from "@trato/shared/api";
import type { MediaReference } from "../../services/media/mediaReference";
import type { ColorName } from "../../styles/theme";

/** What MessageMedia passes to the component of each kind of file. */
export interface MessageMediaProps {
  message: Records["message"];
  media: MediaReference;
  width: number;
  /** The secondary text color that is legible on the bubble. */
  detailColor: ColorName;
  onLongPress?: () => void;
}

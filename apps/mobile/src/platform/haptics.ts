export interface Haptics {
  triggerImpact(strength: "light" | "heavy"): void;
}

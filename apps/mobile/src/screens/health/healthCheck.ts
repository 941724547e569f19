import type { IconName } from "@/ui/Icon";
import type { LabelledAction } from "@/ui/Section";

export interface HealthCheck {
  title: string;
  caption: string;
  icon: IconName;
  /** Present when the check has failed. */
  fix: LabelledAction | null;
  isRunning?: boolean;
}

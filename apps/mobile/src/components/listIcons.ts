import type { ListName } from "@/domain/numberList";
import type { IconName } from "@/ui/Icon";
import type { Tone } from "@/ui/theme";

export const LIST_ICONS: Record<ListName, { icon: IconName; tone: Tone }> = {
  whitelist: { icon: "volume-high-outline", tone: "success" },
  private: { icon: "lock-closed-outline", tone: "private" },
  blocked: { icon: "ban-outline", tone: "danger" },
};

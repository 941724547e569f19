import { router } from "expo-router";
import { useEffect } from "react";

import { useApp } from "@/components/appContext";
import type { NotificationTarget } from "@/services/notifications";

type HomeRoute = "/home" | "/alerts";

function openTarget(target: NotificationTarget, homeRoute: HomeRoute): void {
  if (target.kind === "home") {
    if (router.canDismiss()) router.dismissTo(homeRoute);
    else router.navigate(homeRoute);
    return;
  }
  const pathname = target.kind === "alert" ? "/alert/[id]" : "/entry/[id]";
  router.navigate({ pathname, params: { id: target.id } });
}

/** Call it from the tabs. Any earlier, the start redirect would replace the screen that it opens. */
export function useNotificationTaps(homeRoute: HomeRoute): void {
  const { notifications } = useApp().services;
  useEffect(
    () => notifications.onNotificationOpened((target) => openTarget(target, homeRoute)),
    [notifications, homeRoute],
  );
}

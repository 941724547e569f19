export const common = {
  appName: "Ringback",
};

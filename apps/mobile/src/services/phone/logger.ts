import type { Logger } from "../services";

export const logger: Logger = {
  logError: (message, error) => console.error(message, error),
};

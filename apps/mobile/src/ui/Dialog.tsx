import { createContext, use, useState, type ReactElement, type ReactNode } from "react";
import { Modal, ScrollView, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { translate } from "@/i18n";

import { Button, ButtonRow } from "./Button";
import { Text } from "./Text";

export interface ConfirmationOptions {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

/** Shows a dialog. Resolves with whether the user confirmed. */
type AskConfirmation = (confirmation: ConfirmationOptions) => Promise<boolean>;

const ConfirmationContext = createContext<AskConfirmation | null>(null);

export function useConfirmation(): AskConfirmation {
  const askConfirmation = use(ConfirmationContext);
  if (askConfirmation === null) throw new Error("useConfirmation needs a DialogProvider");
  return askConfirmation;
}

interface DialogProps {
  confirmation: ConfirmationOptions;
  onResult: (isConfirmed: boolean) => void;
}

export function DialogProvider({ children }: { children: ReactNode }): ReactElement {
  const [openDialog, setOpenDialog] = useState<DialogProps | null>(null);

  const askConfirmation: AskConfirmation = (confirmation) =>
    new Promise((resolve) => {
      setOpenDialog({
        confirmation,
        onResult: (isConfirmed) => {
          setOpenDialog(null);
          resolve(isConfirmed);
        },
      });
    });

  return (
    <ConfirmationContext value={askConfirmation}>
      {children}
      {openDialog !== null && <Dialog {...openDialog} />}
    </ConfirmationContext>
  );
}

function Dialog({ confirmation, onResult }: DialogProps): ReactElement {
  const { title, message, confirmLabel, cancelLabel, isDestructive } = confirmation;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={() => onResult(false)}
    >
      <View style={styles.scrim}>
        <View style={styles.dialog}>
          <ScrollView>
            <Text variant="heading" role="heading">
              {title}
            </Text>
            <Text color="muted" style={styles.message}>
              {message}
            </Text>
          </ScrollView>
          <ButtonRow>
            <Button
              label={cancelLabel ?? translate("common.cancel")}
              variant="neutral"
              onPress={() => onResult(false)}
            />
            <Button
              label={confirmLabel}
              variant={isDestructive ? "destructive" : "primary"}
              onPress={() => onResult(true)}
            />
          </ButtonRow>
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create((theme) => ({
  scrim: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    padding: 20,
    backgroundColor: theme.colors.scrim,
  },
  dialog: {
    width: "100%",
    maxWidth: 400,
    maxHeight: "85%",
    gap: 20,
    padding: 20,
    borderWidth: 1,
    borderRadius: 28,
    borderColor: theme.colors.border,
    backgroundColor: theme.colors.card,
  },
  message: { marginTop: 8 },
}));

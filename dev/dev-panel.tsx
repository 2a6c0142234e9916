import { useState } from "react";
import type { ReactElement } from "react";
import { Modal, ScrollView, View } from "react-native";
import Constants from "expo-constants";
import { usePathname } from "expo-router";

import { Button } from "@/components/ui/button";
import { ChipGroup } from "@/components/ui/chip-group";
import { Section } from "@/components/ui/section";
import { Caption, Text } from "@/components/ui/text";
import { useAppStore } from "@/hooks/redux";
import { useServices } from "@/hooks/use-services";
import { replaceProgress } from "@/store/slices/progressSlice";
import { checkIntegrity } from "./check-integrity";
import { AD_OUTCOMES, BILLING_OUTCOMES, updateDevState, useDevState } from "./dev-state";
import { setBillingOutcome } from "./fake-store";
import { createSampleHistory, SAMPLE_DAILY_COUNTS } from "./sample-history";

function DevControls({ onClose }: { onClose(): void }): ReactElement {
  const store = useAppStore();
  const { content, environment, progressStore } = useServices();
  const [isIntact, setIsIntact] = useState<boolean>();
  const { billingOutcome, adOutcome } = useDevState();

  async function loadSampleHistory(): Promise<void> {
    const [firstBank] = await content.loadBanks();
    await store.dispatch(
      replaceProgress(
        createSampleHistory(firstBank.questions, SAMPLE_DAILY_COUNTS, environment),
      ),
    );
    onClose();
  }

  return (
    <ScrollView
      className="bg-background"
      contentContainerClassName="w-full max-w-column gap-5 self-center px-4 py-10"
    >
      <Text variant="title" headingLevel={1}>
        Developer tools
      </Text>
      <Section title="Billing outcome">
        <ChipGroup
          label="Billing outcome"
          options={BILLING_OUTCOMES.map((value) => ({ value, label: value }))}
          selected={billingOutcome}
          onSelect={setBillingOutcome}
        />
        <Caption>
          “refunded” takes Premium back, and “success” approves a pending purchase.
        </Caption>
      </Section>
      <Section title="Ad">
        <ChipGroup
          label="Ad"
          options={AD_OUTCOMES.map((value) => ({ value, label: value }))}
          selected={adOutcome}
          onSelect={(value) => updateDevState({ adOutcome: value })}
        />
      </Section>
      <Section title="History">
        <Button
          variant="secondary"
          label="Load sample history"
          onPress={loadSampleHistory}
        />
        <Caption>Replaces all progress with five weeks of answers.</Caption>
        <Button
          variant="secondary"
          label="Check integrity"
          onPress={() => checkIntegrity(progressStore).then(setIsIntact)}
        />
        {isIntact !== undefined && (
          <Caption>{`States ${isIntact ? "equal" : "differ from"} a replay of the attempts.`}</Caption>
        )}
      </Section>
      <Button label="Close" onPress={onClose} />
    </ScrollView>
  );
}

/** Opens from a button in the corner of Settings. */
export function DevPanel(): ReactElement | null {
  const [isOpen, setIsOpen] = useState(false);
  if (usePathname() !== "/settings") return null;
  return (
    <View
      role="complementary"
      className="absolute"
      style={{ top: Constants.statusBarHeight + 10, right: 8 }}
    >
      <Button isCompact variant="plain" label="Dev" onPress={() => setIsOpen(true)} />
      <Modal
        visible={isOpen}
        aria-label="Developer tools"
        onRequestClose={() => setIsOpen(false)}
      >
        <DevControls onClose={() => setIsOpen(false)} />
      </Modal>
    </View>
  );
}

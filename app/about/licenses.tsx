import type { ReactElement } from "react";
import { FlatList } from "react-native";
import { useTranslation } from "react-i18next";

import licenseNotices from "@/assets/licenses.json";
import { ExpandChevron, ListGroup, ListRow } from "@/components/ui/list";
import { Screen } from "@/components/ui/screen";
import { StackHeader } from "@/components/ui/screen-header";
import { Caption } from "@/components/ui/text";
import { useToggledIds } from "@/hooks/use-toggled-ids";

export default function LicensesScreen(): ReactElement {
  const { t } = useTranslation();
  const [expandedNames, toggleExpanded] = useToggledIds();
  return (
    <Screen>
      <StackHeader title={t("about.licenses")} />
      <FlatList
        data={licenseNotices}
        keyExtractor={({ name }) => name}
        windowSize={5}
        contentContainerClassName="gap-2 px-4 pb-10"
        renderItem={({ item: { name, license, text } }) => {
          const isExpanded = expandedNames.includes(name);
          return (
            <ListGroup>
              <ListRow
                title={name}
                caption={license}
                aria-expanded={isExpanded}
                trailing={<ExpandChevron isExpanded={isExpanded} />}
                onPress={() => toggleExpanded(name)}
              />
              {isExpanded && <Caption className="p-4">{text}</Caption>}
            </ListGroup>
          );
        }}
      />
    </Screen>
  );
}

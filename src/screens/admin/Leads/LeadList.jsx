import { useEffect, useMemo, useRef } from "react";
import { FlatList, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Button from "../../../components/atoms/Button/Button";
import { useAnnouncement } from "../../../components/hooks/useAnnouncement";
import EmptyState from "../../../components/molecules/EmptyState/EmptyState";
import { searchLeads } from "../../../domain/leadSearch";
import { selectHasMissingLeads } from "../../../store/selectors";
import { spacing } from "../../../theme/tokens";
import { useStoreState } from "../../shared/AppProvider";
import { useDeviceFormat } from "../../shared/useDeviceFormat";
import MissingLeadsBanner from "../MissingLeadsBanner";
import LeadRow from "./LeadRow";
import { useStyles } from "./styles";

const RENDERED_VIEWPORT_COUNT = 7;

const NO_MATCH_MESSAGES = {
  all: "Try part of an email or name, or a ticket number like #12.",
  buyers: "You're only looking at buyers.",
  optedIn: "You're only looking at guests who opted in.",
};

export default function LeadList({ search, onClearSearch }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { formatCount } = useDeviceFormat();
  const leadPages = useStoreState((state) => state.leadPages);
  const hasMissingLeads = useStoreState(selectHasMissingLeads);
  const leads = useMemo(() => searchLeads(leadPages, search), [leadPages, search]);
  const listRef = useRef(null);
  const hasQuery = search.query !== "";
  useAnnouncement(hasQuery && formatCount(leads.length, "match", "matches"));

  useEffect(() => {
    listRef.current.scrollToOffset({ offset: 0, animated: false });
  }, [search]);

  const noMatchState = (
    <View style={styles.noMatch}>
      <EmptyState
        icon="search-outline"
        title="No matching leads"
        message={NO_MATCH_MESSAGES[search.filter]}
      >
        <Button variant="outline" label="Show all leads" onPress={onClearSearch} />
      </EmptyState>
    </View>
  );

  return (
    <FlatList
      ref={listRef}
      data={leads}
      renderItem={({ item, index }) => (
        <LeadRow
          lead={item}
          showsName={hasQuery}
          isFirst={index === 0}
          isLast={index === leads.length - 1}
        />
      )}
      ListHeaderComponent={hasMissingLeads ? MissingLeadsBanner : null}
      ListHeaderComponentStyle={styles.banner}
      ListEmptyComponent={noMatchState}
      windowSize={RENDERED_VIEWPORT_COUNT}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.list, { paddingBottom: spacing.lg + insets.bottom }]}
    />
  );
}

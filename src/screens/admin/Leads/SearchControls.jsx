import { View } from "react-native";
import IconButton from "../../../components/atoms/IconButton/IconButton";
import Input from "../../../components/atoms/Input/Input";
import ChipGroup from "../../../components/molecules/ChipGroup/ChipGroup";
import { selectLeadCounts } from "../../../store/selectors";
import { useWindowLayout } from "../../../theme/useWindowLayout";
import { useStoreState } from "../../shared/AppProvider";
import { useDeviceFormat } from "../../shared/useDeviceFormat";
import { useStyles } from "./styles";

/** `search` is `{ query, filter }`, as `searchLeads` takes it. */
export default function SearchControls({ search, onChange }) {
  const styles = useStyles();
  const { isTablet } = useWindowLayout();
  const { formatNumber } = useDeviceFormat();
  const { leadCount, buyerCount, consentCount } = useStoreState(selectLeadCounts);

  const filterOptions = [
    { value: "all", label: `All ${formatNumber(leadCount)}` },
    { value: "buyers", label: `Buyers ${formatNumber(buyerCount)}` },
    { value: "optedIn", label: `Opted in ${formatNumber(consentCount)}` },
  ];
  const clearButton = search.query !== "" && (
    <IconButton
      icon="close-circle"
      color="onSurfaceVariant"
      label="Clear search"
      onPress={() => onChange({ ...search, query: "" })}
    />
  );

  return (
    <View style={[styles.controls, isTablet && styles.tabletControls]}>
      <View style={styles.searchField}>
        <Input
          label="Search"
          icon="search-outline"
          placeholder="Search email, name or ticket"
          value={search.query}
          onChangeText={(query) => onChange({ ...search, query })}
          trailing={clearButton}
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="search"
        />
      </View>
      <View style={styles.filters}>
        <ChipGroup
          label="Filter"
          options={filterOptions}
          value={search.filter}
          onChange={(filter) => onChange({ ...search, filter })}
        />
      </View>
    </View>
  );
}

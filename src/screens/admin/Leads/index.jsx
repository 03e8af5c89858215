import { useDeferredValue, useState } from "react";
import IconButton from "../../../components/atoms/IconButton/IconButton";
import AdminScreen from "../../../components/molecules/AdminScreen/AdminScreen";
import { selectLeadCounts } from "../../../store/selectors";
import { useStoreState } from "../../shared/AppProvider";
import MissingLeadsBanner from "../MissingLeadsBanner";
import LeadList from "./LeadList";
import NoLeads from "./NoLeads";
import SearchControls from "./SearchControls";
import ShareDialog from "./ShareDialog";

const EMPTY_SEARCH = { query: "", filter: "all" };

export default function Leads({ navigation }) {
  const { leadCount } = useStoreState(selectLeadCounts);
  const [search, setSearch] = useState(EMPTY_SEARCH);
  const [isShareDialogOpen, setIsShareDialogOpen] = useState(false);
  // The field shows a keystroke before the list renders its results.
  const deferredSearch = useDeferredValue(search);

  if (leadCount === 0) {
    return (
      <AdminScreen title="Leads" onBack={navigation.goBack}>
        <MissingLeadsBanner />
        <NoLeads />
      </AdminScreen>
    );
  }

  return (
    <AdminScreen
      title="Leads"
      onBack={navigation.goBack}
      headerAction={
        <IconButton
          icon="share-outline"
          label="Share leads"
          onPress={() => setIsShareDialogOpen(true)}
        />
      }
      dialog={isShareDialogOpen && <ShareDialog onClose={() => setIsShareDialogOpen(false)} />}
      isScrollable={false}
    >
      <SearchControls search={search} onChange={setSearch} />
      <LeadList search={deferredSearch} onClearSearch={() => setSearch(EMPTY_SEARCH)} />
    </AdminScreen>
  );
}

import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { useAnnouncement } from "../../../components/hooks/useAnnouncement";
import AdminScreen from "../../../components/molecules/AdminScreen/AdminScreen";
import EmptyState from "../../../components/molecules/EmptyState/EmptyState";

const TITLE = "Lead deleted";

/** Goes back on mount, and confirms the deletion during the transition. */
export default function DeletedLead({ ticket }) {
  const navigation = useNavigation();
  useAnnouncement(TITLE);

  useEffect(() => {
    navigation.goBack();
  }, [navigation]);

  return (
    <AdminScreen title="Lead Detail" onBack={navigation.goBack}>
      <EmptyState
        icon="trash-outline"
        title={TITLE}
        message={`Ticket #${ticket} won't be given out again.`}
      />
    </AdminScreen>
  );
}

import Icon from "../../components/atoms/Icon/Icon";
import ListRow from "../../components/molecules/ListRow/ListRow";
import { selectLeadCounts } from "../../store/selectors";
import { useActions, useStoreState } from "../shared/AppProvider";
import { useDeviceFormat } from "../shared/useDeviceFormat";

// `isDisabled` would fade the subtitle, which must stay readable because it gives the reason.
const UNAVAILABLE_PROPS = {
  disabled: true,
  subtitle: "Unavailable: no one opted in to updates",
  trailing: <Icon name="ban-outline" size={18} color="onSurfaceVariant" />,
};

/** `shareExport` comes from the screen's `useCsvShare`, which allows one share at a time. */
export default function MailingListRow({ shareExport }) {
  const { exportMailingList } = useActions();
  const { formatCount } = useDeviceFormat();
  const { consentCount } = useStoreState(selectLeadCounts);

  return (
    <ListRow
      icon="mail-outline"
      title="Export mailing list"
      subtitle={`Only the ${formatCount(consentCount, "guest")} who opted in`}
      onPress={() => shareExport(exportMailingList)}
      {...(consentCount === 0 && UNAVAILABLE_PROPS)}
    />
  );
}

import Banner from "../../../components/molecules/Banner/Banner";
import { useHasRecoveryBackup } from "./useHasRecoveryBackup";

export default function ResetUnavailableBanner() {
  const advice = useHasRecoveryBackup() ? "Export it, share the backup from Home" : "Export it";
  return (
    <Banner
      tone="warning"
      title="Close and Reset isn't available"
      message={`The CSV won't hold every lead. ${advice}, then use Reset without export.`}
    />
  );
}

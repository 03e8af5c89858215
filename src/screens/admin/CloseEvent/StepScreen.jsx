import { useNavigation } from "@react-navigation/native";
import AdminScreen from "../../../components/molecules/AdminScreen/AdminScreen";
import Banner from "../../../components/molecules/Banner/Banner";
import { useScrollToError } from "../../shared/useScrollToError";
import StepIndicator from "./StepIndicator";

/** The frame of each step. It shows `error` above `children`; other props go to `AdminScreen`. */
export default function StepScreen({ step, error, scrollRef, children, ...screenProps }) {
  const navigation = useNavigation();
  useScrollToError(scrollRef, error);

  return (
    <AdminScreen
      title="Close Event"
      onBack={navigation.goBack}
      scrollRef={scrollRef}
      hasColumns
      {...screenProps}
    >
      <StepIndicator step={step} />
      {error && <Banner tone="error" title={error} />}
      {children}
    </AdminScreen>
  );
}

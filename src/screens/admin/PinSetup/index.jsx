import PlainScreen from "../../../components/molecules/PlainScreen/PlainScreen";
import PrizeWheel from "../../../components/molecules/PrizeWheel/PrizeWheel";
import NewPinPad from "../../shared/NewPinPad";

export default function PinSetup() {
  return (
    <PlainScreen>
      <NewPinPad illustration={<PrizeWheel size={124} />} title="Set your PIN" />
    </PlainScreen>
  );
}

import Confetti from "../../../components/atoms/Confetti/Confetti";
import DisplayText from "../../../components/atoms/DisplayText/DisplayText";
import KioskPanel from "../../../components/molecules/KioskPanel/KioskPanel";
import PrizeWheel from "../../../components/molecules/PrizeWheel/PrizeWheel";
import { useWindowLayout } from "../../../theme/useWindowLayout";

function getWheelSize({ isShort, isTablet, isTall }) {
  if (isShort) return 128;
  if (isTablet) return 300;
  return isTall ? 176 : 104;
}

export default function OfferPanel({ hasConfetti }) {
  const windowLayout = useWindowLayout();
  const wheelSize = getWheelSize(windowLayout);
  const textScale = windowLayout.isTablet ? 1.3 : 1;

  return (
    <KioskPanel>
      <PrizeWheel size={wheelSize} />
      <DisplayText role="heading" size={25 * textScale} align="center">
        Your wheel, your prizes
      </DisplayText>
      <DisplayText size={15 * textScale} weight="bold" color="kioskCaption" align="center">
        One purchase, no subscription
      </DisplayText>
      {hasConfetti && <Confetti fallDistance={2 * wheelSize} />}
    </KioskPanel>
  );
}

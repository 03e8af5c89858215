import AppText from "../../../components/atoms/AppText/AppText";
import FigureRow from "../../../components/molecules/FigureRow/FigureRow";
import { calculateBuyerPercent, calculateCostPerLeadCents } from "../../../domain/profit";
import { useDeviceFormat } from "../../shared/useDeviceFormat";
import ProfitCard from "./ProfitCard";

const UNDEFINED_FIGURE = "n/a";

function explainUndefinedFigures({ hasCosts, hasLeads }) {
  if (!hasCosts && !hasLeads) return "There were no costs and no leads to measure against.";
  if (!hasCosts) return "There were no costs, so there's no return to work out.";
  if (!hasLeads) return "There were no leads to measure against.";
  return null;
}

export default function ResultSummary({ survey, leadCount, buyerCount }) {
  const { formatMoney, formatPercent } = useDeviceFormat();
  const { netProfitCents, roiPercent } = survey;
  const costPerLeadCents = calculateCostPerLeadCents(survey, leadCount);
  const buyerPercent = calculateBuyerPercent({ leadCount, buyerCount });
  const hasCosts = roiPercent !== null;
  const hasLeads = leadCount > 0;
  const explanation = explainUndefinedFigures({ hasCosts, hasLeads });
  const figures = [
    { label: "Return (ROI)", value: hasCosts ? formatPercent(roiPercent, 2) : UNDEFINED_FIGURE },
    { label: "Cost per lead", value: hasLeads ? formatMoney(costPerLeadCents) : UNDEFINED_FIGURE },
    { label: "Were buyers", value: hasLeads ? formatPercent(buyerPercent) : UNDEFINED_FIGURE },
  ];

  return (
    <ProfitCard label={netProfitCents < 0 ? "Net loss" : "Net profit"} profitCents={netProfitCents}>
      <FigureRow figures={figures} />
      {explanation && (
        <AppText variant="caption" color="onSummaryBackground">
          {explanation}
        </AppText>
      )}
    </ProfitCard>
  );
}

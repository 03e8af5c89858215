import { useRef } from "react";
import Button from "../../../components/atoms/Button/Button";
import AdminScreen from "../../../components/molecules/AdminScreen/AdminScreen";
import Banner from "../../../components/molecules/Banner/Banner";
import ChipGroup from "../../../components/molecules/ChipGroup/ChipGroup";
import Columns from "../../../components/molecules/Columns/Columns";
import Field from "../../../components/molecules/Field/Field";
import TextField from "../../../components/molecules/TextField/TextField";
import { formatLocalDate } from "../../../domain/dates";
import { VENUE_TYPES } from "../../../domain/event";
import { selectCurrentEvent } from "../../../store/selectors";
import { useActions, useStoreState } from "../../shared/AppProvider";
import { useForm } from "../../shared/useForm";
import { useLeaveGuard } from "../../shared/useLeaveGuard";
import RewardModePicker from "./RewardModePicker";
import StartDateField from "./StartDateField";

const VENUE_OPTIONS = Object.entries(VENUE_TYPES).map(([value, { label }]) => ({ value, label }));

const BLANK_EVENT = { name: "", venueType: null, rewardMode: "spin", grandPrize: "" };

/**
 * Edits the current event, or creates one. The route parameter `repeatEventId` names a past event
 * that prefills a new one.
 */
export default function EventSetup({ navigation, route }) {
  const { createEvent, updateEvent } = useActions();
  const currentEvent = useStoreState(selectCurrentEvent);
  const repeatedEvent = useStoreState((state) =>
    state.events.find(({ id }) => id === route.params?.repeatEventId),
  );
  const scrollRef = useRef(null);

  const { name, venueType, rewardMode, grandPrize } = currentEvent ?? repeatedEvent ?? BLANK_EVENT;
  const startDate = currentEvent?.startDate ?? formatLocalDate(new Date());
  const form = useForm({
    initialValues: { name, venueType, startDate, rewardMode, grandPrize },
    onSubmit: currentEvent ? updateEvent : createEvent,
  });
  const { discardDialog, leaveScreen } = useLeaveGuard(form.isDirty);

  function scrollToError({ fieldErrors }) {
    if (fieldErrors?.grandPrize) {
      scrollRef.current.scrollToEnd();
    } else {
      scrollRef.current.scrollTo({ y: 0 });
    }
  }

  function handleSave() {
    form.submit({ onSuccess: leaveScreen, onFailure: scrollToError });
  }

  return (
    <AdminScreen
      title="Event Setup"
      onBack={navigation.goBack}
      primaryAction={<Button label="Save event" onPress={handleSave} />}
      dialog={discardDialog}
      scrollRef={scrollRef}
      hasColumns
    >
      {form.error && <Banner tone="error" title={form.error} />}
      <Columns
        left={
          <>
            <TextField
              label="Event name"
              placeholder="Saturday market"
              autoCapitalize="words"
              returnKeyType="done"
              {...form.getFieldProps("name")}
            />
            <Field label="Venue type" error={form.fieldErrors.venueType}>
              <ChipGroup
                label="Venue type"
                options={VENUE_OPTIONS}
                value={form.values.venueType}
                onChange={(value) => form.setValue("venueType", value)}
              />
            </Field>
            <StartDateField value={form.values.startDate} setValue={form.setValue} />
          </>
        }
        right={
          <>
            <RewardModePicker
              value={form.values.rewardMode}
              onChange={(value) => form.setValue("rewardMode", value)}
            />
            {form.values.rewardMode !== "spin" && (
              <TextField
                label="Grand prize"
                isOptional
                placeholder="A gift basket"
                hint="Guests see this as the prize for your drawing."
                returnKeyType="done"
                {...form.getFieldProps("grandPrize")}
              />
            )}
          </>
        }
      />
    </AdminScreen>
  );
}

import { useRef } from "react";
import Button from "../../../components/atoms/Button/Button";
import AdminScreen from "../../../components/molecules/AdminScreen/AdminScreen";
import Banner from "../../../components/molecules/Banner/Banner";
import Columns from "../../../components/molecules/Columns/Columns";
import TextField from "../../../components/molecules/TextField/TextField";
import { DEFAULT_BRANDING, getHeadline } from "../../../domain/branding";
import { selectCurrentEvent } from "../../../store/selectors";
import { KioskThemeProvider } from "../../../theme/ThemeProvider";
import { useActions, useStoreState } from "../../shared/AppProvider";
import { useBranding } from "../../shared/useBranding";
import { useForm } from "../../shared/useForm";
import { useLeaveGuard } from "../../shared/useLeaveGuard";
import KioskPreview from "./KioskPreview";
import LogoField from "./LogoField";
import RulesFields from "./RulesFields";
import ThemePicker from "./ThemePicker";

export default function Branding({ navigation }) {
  const { saveBranding } = useActions();
  const rewardMode = useStoreState((state) => selectCurrentEvent(state)?.rewardMode ?? "spin");
  const form = useForm({ initialValues: useBranding(), onSubmit: saveBranding });
  const { discardDialog, leaveScreen } = useLeaveGuard(form.isDirty);
  const scrollRef = useRef(null);
  const businessNameRef = useRef(null);
  const headlineRef = useRef(null);
  const contactDetailsRef = useRef(null);
  const customRulesRef = useRef(null);

  function scrollToError({ fieldErrors }) {
    if (!fieldErrors) {
      scrollRef.current.scrollTo({ y: 0 });
      return;
    }
    const inputRefs = {
      businessName: businessNameRef,
      headline: headlineRef,
      contactDetails: contactDetailsRef,
      customRules: customRulesRef,
    };
    // The scroll view follows the focused input.
    const [firstInvalidField] = Object.keys(fieldErrors);
    inputRefs[firstInvalidField].current.focus();
  }

  function handleSave() {
    form.submit({ onSuccess: leaveScreen, onFailure: scrollToError });
  }

  return (
    <AdminScreen
      title="Branding"
      onBack={navigation.goBack}
      primaryAction={<Button label="Save branding" onPress={handleSave} />}
      dialog={discardDialog}
      scrollRef={scrollRef}
      hasColumns
    >
      {form.error && <Banner tone="error" title={form.error} />}
      <Columns
        left={
          <>
            <KioskThemeProvider themeId={form.values.themeId}>
              <KioskPreview branding={form.values} rewardMode={rewardMode} />
            </KioskThemeProvider>
            <TextField
              ref={businessNameRef}
              label="Business name"
              isOptional
              placeholder="Your shop or studio"
              autoCapitalize="words"
              autoCorrect={false}
              textContentType="organizationName"
              returnKeyType="next"
              submitBehavior="submit"
              onSubmitEditing={() => headlineRef.current.focus()}
              {...form.getFieldProps("businessName")}
            />
            <TextField
              ref={headlineRef}
              label="Headline"
              isOptional
              placeholder={getHeadline(DEFAULT_BRANDING, rewardMode)}
              returnKeyType="done"
              {...form.getFieldProps("headline")}
            />
          </>
        }
        right={
          <>
            <ThemePicker
              value={form.values.themeId}
              onChange={(themeId) => form.setValue("themeId", themeId)}
            />
            <LogoField
              logoUri={form.values.logoUri}
              onChange={(logoUri) => form.setValue("logoUri", logoUri)}
            />
            <RulesFields
              form={form}
              contactDetailsRef={contactDetailsRef}
              customRulesRef={customRulesRef}
            />
          </>
        }
      />
    </AdminScreen>
  );
}

import { useIsFocused } from "@react-navigation/native";
import { useRef } from "react";
import { View } from "react-native";
import AppText from "../../../components/atoms/AppText/AppText";
import Input from "../../../components/atoms/Input/Input";
import PressableView from "../../../components/atoms/PressableView/PressableView";
import Field from "../../../components/molecules/Field/Field";
import { completeEmail } from "../../../domain/emailCompletions";
import { sizes } from "../../../theme/tokens";
import { useWindowLayout } from "../../../theme/useWindowLayout";
import ConsentCheckboxes from "./ConsentCheckboxes";
import DomainChips from "./DomainChips";
import Notice from "./Notice";
import { LINK_HIT_SLOP, useFieldStyles } from "./styles";
import SubmitButtons from "./SubmitButtons";

/** Keeps the keyboard and the system from offering one guest's text to the next. */
const PRIVATE_INPUT_PROPS = {
  autoComplete: "off",
  autoCorrect: false,
  contextMenuHidden: true,
  disableKeyboardShortcuts: true,
  importantForAutofill: "no",
  spellCheck: false,
  textContentType: "none",
};

export default function SignUpFields({ form, shouldFocusEmail, onOpenRules }) {
  const styles = useFieldStyles();
  const { fontScale, isTall } = useWindowLayout();
  const isScreenFocused = useIsFocused();
  const emailInputRef = useRef(null);
  const nameInputRef = useRef(null);
  const { values, notice, setValue } = form;

  // Each guest gets new inputs, mounted while the screen shows so that `autoFocus` applies.
  const inputKey = `${form.resetCount}-${isScreenFocused}`;

  function applyDomain(domain) {
    const email = completeEmail(values.email, domain);
    if (email.startsWith("@")) {
      emailInputRef.current.focus();
    } else {
      setValue("email", email);
    }
  }

  return (
    <View style={[styles.fields, isTall && styles.spaciousFields]}>
      <Field label="Email">
        <Input
          key={inputKey}
          ref={emailInputRef}
          {...PRIVATE_INPUT_PROPS}
          label="Email"
          icon="mail-outline"
          placeholder="you@example.com"
          isLarge
          hasError={notice?.field === "email"}
          value={values.email}
          onChangeText={(text) => setValue("email", text)}
          autoFocus={shouldFocusEmail && isScreenFocused}
          autoCapitalize="none"
          keyboardType="email-address"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => nameInputRef.current.focus()}
        />
      </Field>
      {!form.isEmpty && (
        <PressableView
          label="Clear form"
          hitSlop={LINK_HIT_SLOP}
          onPress={form.clear}
          style={styles.clearButton}
        >
          <AppText variant="label" color="primary">
            Clear form
          </AppText>
        </PressableView>
      )}

      <View style={{ minHeight: sizes.touchTarget * Math.max(fontScale, 1) }}>
        {notice ? (
          <Notice notice={notice} onFix={() => setValue("email", notice.suggestedEmail)} />
        ) : (
          <DomainChips email={values.email} onPick={applyDomain} />
        )}
      </View>

      <Field label="Name" isOptional>
        <Input
          key={inputKey}
          ref={nameInputRef}
          {...PRIVATE_INPUT_PROPS}
          label="Name"
          icon="person-outline"
          isLarge
          hasError={notice?.field === "name"}
          value={values.name}
          onChangeText={(text) => setValue("name", text)}
          autoCapitalize="words"
          returnKeyType="done"
        />
      </Field>

      <ConsentCheckboxes
        value={values.consent}
        onChange={(consent) => setValue("consent", consent)}
      />

      <View>
        <SubmitButtons onSubmit={form.submit} />
        <PressableView label="Rules and privacy" onPress={onOpenRules} style={styles.rulesLink}>
          <AppText variant="caption" color="onSurfaceVariant" align="center">
            {"No purchase needed. "}
            <AppText variant="caption" color="onSurfaceVariant" style={styles.underlined}>
              Rules and privacy
            </AppText>
          </AppText>
        </PressableView>
      </View>
    </View>
  );
}

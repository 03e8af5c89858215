export const OTHER_OPTION = "Other";

/** The props of the handle field for each label option. */
export const HANDLE_FIELD_PROPS = {
  "Cash App": { placeholder: "$YourCashtag", hint: "Your $Cashtag, or paste its link." },
  Venmo: { placeholder: "@your-name", hint: "Your username, or paste your profile link." },
  PayPal: {
    placeholder: "paypal.me/YourName",
    hint: "Your PayPal.Me name or link, or your email.",
  },
  Zelle: { placeholder: "you@example.com", hint: "The email or phone number you use with Zelle." },
  [OTHER_OPTION]: {
    placeholder: "https://",
    hint: "A payment link, or any text for guests to read.",
  },
};

export const LABEL_OPTIONS = Object.keys(HANDLE_FIELD_PROPS).map((label) => ({
  value: label,
  label,
}));

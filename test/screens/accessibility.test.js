import { isHiddenFromAccessibility, screen } from "@testing-library/react-native";
import { buildBusyDemo } from "../../dev/demoData";
import { adminRoutes, guestRoutes } from "../../src/navigation/routes";
import {
  advanceSeconds,
  holdHiddenCorner,
  pressButton,
  submitEmail,
} from "../helpers/interactions";
import { renderApp } from "../helpers/renderApp";

const LEAD_DETAIL_PATH = [/^Leads/, /^Ticket #1,/];

/** For each admin route, the names of the buttons that lead to it from Home. */
const ADMIN_PATHS = {
  Home: [],
  EventSetup: ["Edit event"],
  Leads: [/^Leads/],
  LeadDetail: LEAD_DETAIL_PATH,
  LeadEditor: [...LEAD_DETAIL_PATH, "Edit email and name"],
  Drawing: [/^Drawing/],
  CloseEvent: [/^Close Event/],
  PastEvents: [/^Past Events/],
  PastEventDetail: [/^Past Events/, /^Holiday Makers Fair/],
  Settings: ["Settings"],
  Branding: ["Settings", /^Branding/],
  PaymentHandles: ["Settings", /^Payment Handles/],
  HandleEditor: ["Settings", /^Payment Handles/, /Cash App/],
  WheelEditor: ["Settings", /^Wheel Editor/],
  SlotEditor: ["Settings", /^Wheel Editor/, /^Small gift/],
  ChangePin: ["Settings", /^Change PIN/],
  LockGuide: ["Settings", /^Lock to this app/],
  Upgrade: ["Settings", /^Upgrade/],
};

/** For each guest route and dialog, the steps that lead to it from Kiosk Form. */
const GUEST_STEPS = {
  KioskForm: () => {},
  Attract: () => advanceSeconds(60),
  async Reward() {
    await submitEmail("guest@example.com", "Enter the drawing");
    await advanceSeconds(1);
  },
  PaymentPopup: () => pressButton("Pay"),
  PinPrompt: holdHiddenCorner,
  RulesSheet: () => pressButton("Rules and privacy"),
};

function isControl({ type, props }) {
  const isInteractive = props.onClick || props.onChange || type === "TextInput";
  // `accessible={false}` marks a wrapper that only enlarges the target of a control inside it.
  return typeof type === "string" && isInteractive && props.accessible !== false;
}

function expectRolesAndLabels() {
  const controls = screen.root
    .findAll((element) => isControl(element) && !isHiddenFromAccessibility(element))
    .map(({ type, props }) => ({
      // A native text input has its role without a prop.
      role: type === "TextInput" ? "textbox" : (props.role ?? props.accessibilityRole),
      label: props["aria-label"] ?? props.accessibilityLabel,
    }));

  expect(controls).not.toEqual([]);
  expect(controls.filter(({ role, label }) => !role || !label)).toEqual([]);
}

function renderDemo(data) {
  const demo = buildBusyDemo(new Date());
  return renderApp({
    ...demo,
    leads: demo.leads.slice(0, 5),
    settings: { proUnlocked: true },
    ...data,
  });
}

test("the cases below cover every route", () => {
  expect(Object.keys({ ...ADMIN_PATHS, ...GUEST_STEPS })).toEqual(
    expect.arrayContaining(Object.keys({ ...adminRoutes, ...guestRoutes })),
  );
});

test("every control of PinSetup has a role and a label", async () => {
  await renderApp(null);

  expectRolesAndLabels();
});

test.each(Object.keys(ADMIN_PATHS))("every control of %s has a role and a label", async (route) => {
  await renderDemo();

  for (const buttonName of ADMIN_PATHS[route]) {
    await pressButton(buttonName);
  }

  expectRolesAndLabels();
});

test.each(Object.keys(GUEST_STEPS))("every control of %s has a role and a label", async (route) => {
  await renderDemo({ kiosk: { isLocked: true } });

  await GUEST_STEPS[route]();

  expectRolesAndLabels();
});

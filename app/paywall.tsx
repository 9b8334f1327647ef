export { default } from "@/src/features/subscription/screens/PaywallScreen";

export { default } from "@/src/features/account/screens/GateScreen";

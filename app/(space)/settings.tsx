export { default } from "@/src/features/more/screens/SettingsScreen";

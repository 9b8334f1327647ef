export { default } from "@/src/features/today/screens/TodayScreen";

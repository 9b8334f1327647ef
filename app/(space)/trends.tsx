export { default } from "@/src/features/trends/screens/TrendsScreen";

export { default } from "@/src/features/more/screens/MoreScreen";

export { default } from "@/src/features/family/screens/SpaceEndedScreen";

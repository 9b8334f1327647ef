export { default } from "@/src/features/routine/screens/RoutineScreen";

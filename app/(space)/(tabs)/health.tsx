export { default } from "@/src/features/health/screens/HealthScreen";

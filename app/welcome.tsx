export { default } from "@/src/features/account/screens/WelcomeScreen";

export { default } from "@/src/features/puppy/screens/CareCardScreen";

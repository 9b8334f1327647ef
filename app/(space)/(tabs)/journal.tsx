export { default } from "@/src/features/journal/screens/JournalScreen";

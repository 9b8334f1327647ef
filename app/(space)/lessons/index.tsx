export { default } from "@/src/features/lessons/screens/LessonsScreen";

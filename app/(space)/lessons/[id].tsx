export { default } from "@/src/features/lessons/screens/LessonScreen";

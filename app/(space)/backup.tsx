export { default } from "@/src/features/backup/screens/BackupScreen";

import { exportApp } from "./exportApp";

console.log("Exporting the dev entry for web to dev/dist…");
exportApp("dev", ["web"]);

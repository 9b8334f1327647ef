import { object, string } from "yup";
import { LIMITS } from "../limits";
import { problem } from "../problems";
import { displayName } from "./fields";

const email = string().trim().lowercase().required(problem("required")).email(problem("email"));

export const password = string().required(problem("required"));

export const emailSchema = object({ email });
export const nameSchema = object({ displayName });
export const signInSchema = object({ email, password });
export const signUpSchema = object({
    displayName,
    email,
    password: password.min(LIMITS.minPassword, problem("shortPassword", LIMITS.minPassword)),
});

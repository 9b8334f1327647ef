import type { Texts } from "../Texts";
import { account, deletion } from "./de/account";
import { backup } from "./de/backup";
import { common, tabs, units, photo } from "./de/common";
import { errors, problems } from "./de/errors";
import { family } from "./de/family";
import { health, report } from "./de/health";
import { kinds, potty, journal, event } from "./de/journal";
import { lessons } from "./de/lessons";
import { more, settings } from "./de/more";
import { plan } from "./de/plan";
import { puppy, care } from "./de/puppy";
import { routine } from "./de/routine";
import { tips } from "./de/tips";
import { today } from "./de/today";
import { trends } from "./de/trends";

export const de: Texts = {
    account,
    deletion,
    backup,
    common,
    tabs,
    units,
    photo,
    errors,
    problems,
    family,
    health,
    report,
    kinds,
    potty,
    journal,
    event,
    lessons,
    more,
    settings,
    plan,
    puppy,
    care,
    routine,
    tips,
    today,
    trends,
};

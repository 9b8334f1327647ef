import { account, deletion } from "./en/account";
import { backup } from "./en/backup";
import { common, tabs, units, photo } from "./en/common";
import { errors, problems } from "./en/errors";
import { family } from "./en/family";
import { health, report } from "./en/health";
import { kinds, potty, journal, event } from "./en/journal";
import { lessons } from "./en/lessons";
import { more, settings } from "./en/more";
import { plan } from "./en/plan";
import { puppy, care } from "./en/puppy";
import { routine } from "./en/routine";
import { tips } from "./en/tips";
import { today } from "./en/today";
import { trends } from "./en/trends";

export const en = {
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

/** Text that is already HTML. Anything else that goes into the `html` template is escaped. */
export interface Markup {
    markup: string;
}

export type Content = Markup | string | number | false | undefined | Content[];

function render(content: Content): string {
    if (content === undefined || content === false) return "";
    if (Array.isArray(content)) return content.map(render).join("");
    if (typeof content === "object") return content.markup;
    return String(content).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

export function html(parts: TemplateStringsArray, ...contents: Content[]): Markup {
    return { markup: parts.map((part, index) => part + render(contents[index])).join("") };
}

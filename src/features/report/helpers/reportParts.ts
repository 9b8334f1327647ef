import type { Format } from "@/src/i18n/format";
import { chunk } from "@/src/utils/lists";
import { plotGrowth, type Weighing } from "@/src/features/health/services/growth";
import { html, type Content, type Markup } from "./html";

/** iOS prints with WebKit, which repeats no table header. So a long table is cut into blocks that each have one. */
const ROWS_PER_BLOCK = 14;
const CHART = { width: 680, height: 200 };
const PLOT = { left: 56, right: CHART.width - 10, top: 10, bottom: CHART.height - 24 };

export const STYLES: Markup = html`<style>
    @page {
        margin: 16mm;
    }
    @media screen {
        body {
            max-width: 180mm;
            margin: 16mm auto;
        }
    }
    @media print {
        body {
            margin: 0;
        }
    }
    body {
        font:
            10pt/1.35 -apple-system,
            Roboto,
            "Helvetica Neue",
            Arial,
            sans-serif;
        color: black;
        background: white;
    }
    h1 {
        margin: 0;
        font-size: 22pt;
        overflow-wrap: anywhere;
    }
    h2 {
        margin: 16pt 0 4pt;
        font-size: 12pt;
    }
    p {
        margin: 2pt 0;
    }
    header {
        border-bottom: 2pt solid black;
        padding-bottom: 6pt;
    }
    dl {
        display: grid;
        grid-template-columns: repeat(3, 1fr);
        gap: 6pt 12pt;
        margin: 10pt 0 0;
    }
    dt,
    footer,
    .aside {
        font-size: 8.5pt;
    }
    dd {
        margin: 0;
        font-weight: bold;
        overflow-wrap: anywhere;
    }
    section,
    tr {
        break-inside: avoid;
    }
    table {
        width: 100%;
        margin-bottom: 6pt;
        border-collapse: collapse;
        table-layout: fixed;
    }
    th,
    td {
        padding: 3pt 6pt 3pt 0;
        text-align: left;
        vertical-align: top;
        overflow-wrap: anywhere;
    }
    th {
        border-bottom: 1pt solid black;
        font-size: 8.5pt;
    }
    td {
        border-bottom: 0.5pt solid silver;
        white-space: pre-wrap;
    }
    footer {
        margin-top: 14pt;
    }
    .warning {
        margin-top: 8pt;
        border: 1pt solid black;
        padding: 6pt;
        font-weight: bold;
    }
</style>`;

/** A column's heading, and its width in percent if it needs one. */
export type Column = [heading: string, width?: number];

/** `lead` stands between the heading and the table, and stays on the heading's page. */
export function tableSection(
    title: string,
    columns: Column[],
    rows: Content[][],
    format: Format,
    lead?: Markup,
): Markup {
    const heading = html`<h2>${title}</h2>
        ${lead}`;
    if (rows.length === 0)
        return html`<section>
            ${heading}
            <p>${format.t("report.none")}</p>
        </section>`;

    const head = columns.map(([text, width]) => html`<th style="width: ${width ? `${width}%` : "auto"}">${text}</th>`);
    const blocks = chunk(rows, ROWS_PER_BLOCK).map((block, index) => {
        const body = block.map(
            (cells) =>
                html`<tr>
                    ${cells.map((cell) => html`<td>${cell}</td>`)}
                </tr>`,
        );
        return html`<section>
            ${index === 0 && heading}
            <table>
                <thead>
                    <tr>
                        ${head}
                    </tr>
                </thead>
                <tbody>
                    ${body}
                </tbody>
            </table>
        </section>`;
    });
    return html`${blocks}`;
}

export function growthFigure(weighings: Weighing[], format: Format): Markup | undefined {
    const plot = plotGrowth(weighings, format.weightUnit, PLOT);
    if (!plot) return undefined;

    const grid = plot.weightTicks.map(
        ({ y, value }) =>
            html`<line x1="${PLOT.left}" x2="${PLOT.right}" y1="${y}" y2="${y}" stroke="silver" />
                <text x="${PLOT.left - 8}" y="${y + 4}" text-anchor="end"
                    >${format.number(value)} ${format.weightUnit}</text
                >`,
    );
    const dates = plot.dateTicks.map(
        ({ x, date, anchor }) =>
            html`<text x="${x}" y="${CHART.height - 6}" text-anchor="${anchor}">${format.day(date)}</text>`,
    );
    const points = plot.points.map(({ x, y }) => html`<circle cx="${x}" cy="${y}" r="${plot.radius * 0.8}" />`);
    return html`<svg
        viewBox="0 0 ${CHART.width} ${CHART.height}"
        font-size="11"
        role="img"
        aria-label="${format.t("report.chart")}"
    >
        ${grid}${dates}
        <polyline points="${plot.line}" fill="none" stroke="black" stroke-width="1.5" />
        ${points}
    </svg>`;
}

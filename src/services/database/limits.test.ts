import {readFileSync} from 'node:fs';
import {expect, test} from 'vitest';
import {Crop, Customer, DayRoute, HarvestPlan, Project, ProjectDocument, Trip, Visit} from '../../entities';
import {bareField} from '../../entities/core/fields';
import {MAX_ARCHIVE_BYTES, MAX_ENTRIES} from '../../factories/backup/archive';
import {BOUNDARY_LIMITS} from '../../factories/boundaries/layer';
import {SHEET_LIMITS} from '../../factories/sheets/sheet';
import {MAX_ATTACHMENT_BYTES, MAX_PICKED_BYTES, MEGABYTE} from '../../rules/files';
import {MAX_TERM_MONTHS} from '../../rules/finance/loan';
import {MAX_RINGS, MAX_VERTICES} from '../../rules/geo/validity';
import {LONGER_SIDE, MAX_SCAN_PIXELS, PICTURE_LIMITS} from '../../rules/files/pictures';
import {MAX_MAPPED_PLANS} from '../harvest/seasonMap';
import {MOST_VERTICES_MERGED} from '../properties/boundaryFiles';

const longest = (entity, field) =>
    bareField(entity.fields[field])
        .def.checks.map(check => check._zod.def.maximum)
        .find(Boolean);

test('docs/limits.md states the limits that the code applies', () => {
    const rows = readFileSync('docs/limits.md', 'utf8').matchAll(/^\| (.+?) \| ([\d,]+)( MB)? \|/gm);
    const stated = [...rows].map(([, of, figure, mb]) => [of, Number(figure.replace(/,/g, '')) * (mb ? MEGABYTE : 1)]);

    expect(Object.fromEntries(stated)).toEqual({
        'A spreadsheet': SHEET_LIMITS.fileMb * MEGABYTE,
        'A workbook, unpacked': SHEET_LIMITS.unzippedMb * MEGABYTE,
        'Rows in a sheet': SHEET_LIMITS.rows,
        'Columns in a sheet': SHEET_LIMITS.columns,
        'Cells in a file': SHEET_LIMITS.cells,
        "XML elements in a workbook's texts or styles, or in an ODS file": SHEET_LIMITS.xmlElements,
        'A boundary file, and each file in its zip': BOUNDARY_LIMITS.fileBytes,
        'A boundary zip, unpacked': BOUNDARY_LIMITS.unzippedBytes,
        'Files in a boundary zip': BOUNDARY_LIMITS.filesInZip,
        'Zips inside one another': BOUNDARY_LIMITS.zipDepth,
        'Features in a layer': BOUNDARY_LIMITS.features,
        'Points in a layer': BOUNDARY_LIMITS.points,
        'An attached file': MAX_ATTACHMENT_BYTES,
        'A photo chosen on a notebook': MAX_PICKED_BYTES,
        "A photo's longer side, in pixels": LONGER_SIDE.photo,
        'Pixels in a scan': MAX_SCAN_PIXELS,
        'Megapixels in a picture, before scaling': PICTURE_LIMITS.megapixels,
        "A picture's side in pixels, before scaling": PICTURE_LIMITS.side,
        'A backup': MAX_ARCHIVE_BYTES,
        'Files in a backup': MAX_ENTRIES,
        "Characters in a customer's name": longest(Customer, 'name'),
        'Characters in notes': longest(Visit, 'notes'),
        'Points in a boundary': MAX_VERTICES,
        'Parts and holes in a boundary': MAX_RINGS,
        'Points in fields merged into one boundary': MOST_VERTICES_MERGED,
        "Stops in a day's route": longest(DayRoute, 'visitIds'),
        'Observations in a visit': longest(Visit, 'observations'),
        'Recommendations in a visit': longest(Visit, 'recommendations'),
        'Input lines in a plan or package': longest(HarvestPlan, 'inputs'),
        'Stages of a crop': longest(Crop, 'stages'),
        "Plans on the season's map": MAX_MAPPED_PLANS,
        'Budget lines in a project': longest(Project, 'lines'),
        'Crops in a project': longest(Project, 'crops'),
        "Items in a project's checklist": longest(Project, 'checklist'),
        'Files in a project document': longest(ProjectDocument, 'files'),
        'Months of a loan': MAX_TERM_MONTHS,
        'Expenses in a trip': longest(Trip, 'expenses'),
        "Points in a trip's track": longest(Trip, 'track'),
    });
});

//! Splits a CSV file into rows whose cells are found by header name.

use std::collections::HashMap;
use std::rc::Rc;

use csv::{ReaderBuilder, StringRecord};

use crate::insights::aliases::normalize_name;

const DELIMITERS: [u8; 4] = [b',', b';', b'\t', b'|'];
const REQUIRED_COLUMNS: [&str; 4] = ["Div", "Date", "HomeTeam", "AwayTeam"];
/// What spreadsheets and statistics programs write for an empty cell, in upper case.
const EMPTY_MARKERS: [&str; 8] = ["", "-", "NA", "N/A", "#N/A", "#N/D", "NAN", "NULL"];

#[derive(Debug, thiserror::Error)]
#[error("line {line_number}: {cause}")]
pub struct CsvError {
    pub line_number: usize,
    pub cause: String,
}

/// The indexes of the columns that have each normalized name.
type Header = HashMap<String, Vec<usize>>;

#[derive(Debug)]
pub struct Row {
    pub line_number: usize,
    header: Rc<Header>,
    record: StringRecord,
}

impl Row {
    /// Returns `None` when the file has no such `column` or the cell is empty.
    pub fn get_cell(&self, column: &str) -> Result<Option<&str>, CsvError> {
        match self
            .header
            .get(&column.to_ascii_lowercase())
            .map(Vec::as_slice)
        {
            None => Ok(None),
            Some(&[index]) => Ok(self
                .record
                .get(index)
                .map(str::trim)
                .filter(|cell| !is_empty_cell(cell))),
            Some(_) => {
                Err(self.build_error(format!("the header has more than one {column} column")))
            }
        }
    }

    pub fn get_required_cell(&self, column: &str) -> Result<&str, CsvError> {
        self.get_cell(column)?
            .ok_or_else(|| self.build_error(format!("{column} is empty")))
    }

    /// False for a blank row, a total or a note. A match that was pasted into one cell counts,
    /// so that it is reported rather than lost.
    fn has_match_data(&self) -> bool {
        let is_filled = |column| !matches!(self.get_cell(column), Ok(None));
        let holds_row = |cell: &str| {
            cell.bytes()
                .filter(|byte| DELIMITERS.contains(byte))
                .count()
                >= 3
        };
        ["Date", "HomeTeam", "AwayTeam"].into_iter().any(is_filled)
            || self.record.iter().any(holds_row)
    }

    pub fn build_error(&self, cause: String) -> CsvError {
        CsvError {
            line_number: self.line_number,
            cause,
        }
    }
}

/// Returns the rows below the header. Titles, totals, notes and blank rows are skipped, and a
/// further header, as in concatenated files, applies to the rows below it.
pub fn read_rows(bytes: &[u8]) -> Result<Vec<Row>, CsvError> {
    let text = std::str::from_utf8(bytes).map_err(|error| CsvError {
        line_number: 1 + count_line_breaks(&bytes[..error.valid_up_to()]),
        cause: "the text is not UTF-8; save the file as \"CSV UTF-8\"".into(),
    })?;
    let delimiter = DELIMITERS
        .into_iter()
        .find(|&delimiter| read_records(text, delimiter).any(|(_, record)| is_header(&record)))
        .ok_or_else(|| CsvError {
            line_number: 1,
            cause: format!(
                "no header row with {} was found; expected a UTF-8 CSV file",
                REQUIRED_COLUMNS.join(", ")
            ),
        })?;

    let mut rows = Vec::new();
    let mut header = Rc::default();
    let mut column_count = 0;
    for (line_number, record) in
        read_records(text, delimiter).skip_while(|(_, record)| !is_header(record))
    {
        let fail = |cause| Err(CsvError { line_number, cause });
        if is_header(&record) {
            header = Rc::new(index_columns(&record));
            column_count = record.len();
            if let Some(column) = REQUIRED_COLUMNS
                .iter()
                .find(|column| !header.contains_key(&normalize_name(column)))
            {
                return fail(format!("the header has no {column} column"));
            }
        } else if !record.iter().skip(column_count).all(is_empty_cell) {
            return fail(format!(
                "the row has {} cells and the header has {column_count}",
                record.len()
            ));
        } else {
            rows.push(Row {
                line_number,
                header: Rc::clone(&header),
                record,
            });
        }
    }
    if let Some(row) = rows.last()
        && row.record.len() < column_count
        && row.get_cell("Date")?.is_some()
        && !text.ends_with(['\r', '\n'])
    {
        return Err(row.build_error("the file ends in the middle of this row".into()));
    }
    rows.retain(Row::has_match_data);
    Ok(rows)
}

/// Yields each record with its line number. The csv crate's own count ignores bare carriage
/// returns, and points at the blank lines before a record.
fn read_records(text: &str, delimiter: u8) -> impl Iterator<Item = (usize, StringRecord)> {
    let bytes = text.as_bytes();
    let reader = ReaderBuilder::new()
        .delimiter(delimiter)
        .has_headers(false)
        .flexible(true)
        .from_reader(bytes);
    let (mut line_number, mut counted_offset) = (1, 0);
    // A flexible reader of valid UTF-8 in memory has no error to report.
    reader.into_records().flatten().map(move |record| {
        let offset = record
            .position()
            .map_or(0, |position| position.byte() as usize);
        let start = offset
            + bytes[offset..]
                .iter()
                .take_while(|byte| b"\r\n".contains(byte))
                .count();
        line_number += count_line_breaks(&bytes[counted_offset..start]);
        counted_offset = start;
        (line_number, record)
    })
}

fn count_line_breaks(bytes: &[u8]) -> usize {
    let count_byte = |expected| bytes.iter().filter(|&&byte| byte == expected).count();
    count_byte(b'\n').max(count_byte(b'\r'))
}

fn is_header(record: &StringRecord) -> bool {
    // The length check spares the normalization of every number in the file.
    let has_column = |name: &str| {
        record
            .iter()
            .any(|cell| cell.len() >= name.len() && normalize_name(cell) == name)
    };
    has_column("hometeam") && has_column("awayteam")
}

fn index_columns(record: &StringRecord) -> Header {
    let mut header = Header::new();
    for (index, name) in record.iter().enumerate() {
        header.entry(normalize_name(name)).or_default().push(index);
    }
    header
}

fn is_empty_cell(cell: &str) -> bool {
    EMPTY_MARKERS
        .iter()
        .any(|marker| marker.eq_ignore_ascii_case(cell.trim()))
}

"""Streaming access to data files, with one error type for any file that cannot be imported."""

import csv
import gzip
import io
import zipfile
import zlib
from collections.abc import Iterator, Sequence
from importlib.resources.abc import Traversable
from operator import itemgetter
from pathlib import Path


class FoodFileError(Exception):
    """The file is truncated or is not the expected data set. The import is rolled back."""


def read_lines(file: Traversable, encoding: str = "utf-8-sig") -> Iterator[str]:
    """Yield the lines of `file`, decompressed if its name ends in .gz.

    LF, CRLF and CR each end a line.
    An undecodable byte becomes U+FFFD, which rejects its row only if it is in a name or brand.
    """
    is_gzipped = file.name.lower().endswith(".gz")
    try:
        with file.open("rb") as stream:
            content = gzip.GzipFile(fileobj=stream) if is_gzipped else stream
            yield from io.TextIOWrapper(content, encoding, errors="replace")
    except (OSError, EOFError, zlib.error, zipfile.BadZipFile) as error:
        raise FoodFileError(f"Cannot read {file.name}: {error}") from error


class DataDirectory:
    """The files of a download: a zip archive, or the directory that it was extracted to."""

    def __init__(self, path: Path) -> None:
        self._path = path
        self._files: list[Traversable]
        if path.is_dir():
            self._files = list(path.iterdir())
        elif zipfile.is_zipfile(path):
            archive = zipfile.ZipFile(path)
            self._files = [zipfile.Path(archive, name) for name in archive.namelist()]
        else:
            raise FoodFileError(f"{path} is neither a directory nor a complete zip archive")

    def find_file(self, name: str) -> Traversable | None:
        file_names = (name.lower(), f"{name.lower()}.gz")
        return next((file for file in self._files if file.name.lower() in file_names), None)

    def get_file(self, name: str) -> Traversable:
        file = self.find_file(name)
        if file is None:
            raise FoodFileError(f"{self._path} contains no {name}")
        return file


def find_column_indexes(
    file: Traversable, header: list[str], required_columns: Sequence[str]
) -> dict[str, int]:
    indexes = {name.strip().lower(): index for index, name in enumerate(header)}
    missing_columns = [column for column in required_columns if column not in indexes]
    if missing_columns:
        raise FoodFileError(
            f"The header of {file.name} lacks the columns {', '.join(missing_columns)}. "
            "Expected a UTF-8 file with the publisher's column names"
        )
    return indexes


def read_csv_rows(
    file: Traversable, *, encoding: str = "utf-8-sig", delimiter: str = ",", quotechar: str = '"'
) -> Iterator[list[str]]:
    lines = read_lines(file, encoding)
    return parse_csv_rows(file, lines, delimiter=delimiter, quotechar=quotechar)


def parse_csv_rows(
    file: Traversable, lines: Iterator[str], *, delimiter: str, quotechar: str = '"'
) -> Iterator[list[str]]:
    """Yield the non-empty rows in `lines`, which must all have as many fields as the first."""
    reader = csv.reader(lines, delimiter=delimiter, quotechar=quotechar, strict=True)
    field_count = 0
    try:
        for row in reader:
            if not "".join(row).strip():
                continue
            field_count = field_count or len(row)
            if len(row) != field_count:
                raise csv.Error(f"expected {field_count} fields, found {len(row)}")
            yield row
    except csv.Error as error:
        raise FoodFileError(
            f"{file.name} is truncated or malformed at line {reader.line_num}: {error}"
        ) from error


def read_csv_columns(file: Traversable, columns: Sequence[str]) -> Iterator[list[str]]:
    """Yield the trimmed values of `columns` from each row of a CSV file with a header."""
    rows = read_csv_rows(file)
    indexes = find_column_indexes(file, next(rows, []), columns)
    select_values = itemgetter(*(indexes[column] for column in columns))
    for row in rows:
        yield list(map(str.strip, select_values(row)))

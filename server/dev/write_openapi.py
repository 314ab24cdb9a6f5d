import json

from dev.processes import SERVER_DIRECTORY
from shutterbeam.main import create_app

if __name__ == "__main__":
    document = json.dumps(create_app().openapi(), indent=2, ensure_ascii=False)
    (SERVER_DIRECTORY / "openapi.json").write_text(f"{document}\n", encoding="utf-8")

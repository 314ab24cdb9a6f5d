"""The directory tree that one connection sees."""

import errno
import os
import posixpath
import stat
import time
from dataclasses import dataclass, field
from typing import Any

from cachetools import LRUCache
from pyftpdlib.filesystems import AbstractedFS

from shutterbeam.ftp.transfers import Transfer

MAX_LISTED_PATH_COUNT = 2000


@dataclass
class Node:
    """A file if it has a `transfer`, and otherwise a directory."""

    transfer: Transfer | None = None
    modified_time: float = field(default_factory=time.time)


def create_os_error(code: int) -> OSError:
    return OSError(code, os.strerror(code))


class ConnectionFilesystem(AbstractedFS):  # type: ignore[misc]
    """Lives in memory, so no path that a client sends reaches the disk.

    It lists only what this connection stored. A camera that saw another camera's DSC_0001.JPG
    would skip or rename its own.
    """

    def __init__(self, root: str, cmd_channel: Any) -> None:
        super().__init__(root, cmd_channel)
        self.nodes: LRUCache[str, Node] = LRUCache(MAX_LISTED_PATH_COUNT)

    def add_file(self, transfer: Transfer) -> None:
        self.mkdir(posixpath.dirname(transfer.name))
        self.nodes[transfer.name] = Node(transfer)

    def get_node(self, path: str) -> Node:
        if path in self.nodes:
            node: Node = self.nodes[path]
            return node
        if path in (self.root, self.cwd):
            return Node()
        raise create_os_error(errno.ENOENT)

    def open(self, filename: str, mode: str) -> Transfer:
        transfer: Transfer = self.cmd_channel.transfer
        return transfer

    def chdir(self, path: str) -> None:
        """Every directory can be entered, because another connection may have created it."""
        if self.isfile(path):
            raise create_os_error(errno.ENOTDIR)
        self.cwd = path

    def mkdir(self, path: str) -> None:
        while path != self.root:
            self.nodes.setdefault(path, Node())
            path = posixpath.dirname(path)

    def listdir(self, path: str) -> list[str]:
        return [posixpath.basename(key) for key in self.nodes if posixpath.dirname(key) == path]

    def remove(self, path: str) -> None:
        if transfer := self.get_node(path).transfer:
            transfer.delete()
        self.nodes.pop(path, None)

    def rmdir(self, path: str) -> None:
        self.nodes.pop(path, None)

    def rename(self, src: str, dst: str) -> None:
        node = self.get_node(src)
        if node.transfer:
            node.transfer.rename(dst)
        self.nodes.pop(src, None)
        self.mkdir(posixpath.dirname(dst))
        self.nodes[dst] = node

    def utime(self, path: str, timeval: float) -> None:
        self.get_node(path).modified_time = timeval

    def stat(self, path: str) -> os.stat_result:
        node = self.get_node(path)
        mode = stat.S_IFREG | 0o200 if node.transfer else stat.S_IFDIR | 0o700
        size = node.transfer.byte_count if node.transfer else 0
        inode = abs(hash(path))
        return os.stat_result((mode, inode, 0, 1, 0, 0, size, *[int(node.modified_time)] * 3))

    def lstat(self, path: str) -> os.stat_result:
        return self.stat(path)

    def lexists(self, path: str) -> bool:
        return path in self.nodes or path in (self.root, self.cwd)

    def isfile(self, path: str) -> bool:
        return self.lexists(path) and self.get_node(path).transfer is not None

    def isdir(self, path: str) -> bool:
        return self.lexists(path) and not self.isfile(path)

    def getsize(self, path: str) -> int:
        return self.stat(path).st_size

    def getmtime(self, path: str) -> float:
        return self.get_node(path).modified_time

    def realpath(self, path: str) -> str:
        return path

    def get_user_by_uid(self, uid: int) -> str:
        return "camera"

    def get_group_by_gid(self, gid: int) -> str:
        return "camera"

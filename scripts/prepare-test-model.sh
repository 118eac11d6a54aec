#!/usr/bin/env bash
# Prepares what `npm run test:model` needs, once, outside the checkout, and prints the settings
# that point to it. Needs micromamba, Python 3 and huggingface.co. Usage:
#   eval "$(scripts/prepare-test-model.sh)"
set -euo pipefail

model=HuggingFaceTB/SmolLM2-1.7B-Instruct
cache="${XDG_CACHE_HOME:-$HOME/.cache}/weight-workout-tracker/test-model"
tools="$cache/llama.cpp"
# Q4_K_M, which the server downloads for itself, would take minutes longer to make.
weights="$cache/${model#*/}-Q4_0.gguf"

mkdir -p "$cache"
scratch=$(mktemp -d "$cache/scratch.XXXXXX")
trap 'rm -rf "$scratch"' EXIT

{
  if [[ ! -x $tools/bin/llama-server ]]; then
    micromamba create --quiet --yes --prefix "$tools" --channel conda-forge 'llama.cpp=9222=cpu*'
  fi
  if [[ ! -f $weights ]]; then
    python3 -m venv "$scratch/python"
    "$scratch/python/bin/pip" install --quiet gguf==0.19.0 huggingface_hub ml_dtypes safetensors
    "$scratch/python/bin/python" "$(dirname "$0")/convert-to-gguf.py" \
      "$model" "$scratch/download" "$scratch/16-bit.gguf"
    "$tools/bin/llama-quantize" "$scratch/16-bit.gguf" "$scratch/4-bit.gguf" Q4_0 2>&1 | tail -n 3
    mv "$scratch/4-bit.gguf" "$weights"
  fi
} >&2

printf 'export AI_MODEL=%q LLAMA_SERVER=%q\n' "$weights" "$tools/bin/llama-server"

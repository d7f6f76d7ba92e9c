<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Snakelet preview</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/preview.css" />
    <script src="/preview-controls.js" defer></script>
    <script src="/dev/index.bundle?platform=web&transform.reactCompiler=true" defer></script>
  </head>
  <!-- Expo injects the phone's entry point at the body's end tag, so this page omits that tag. -->
  <body>
    <main id="root"></main>
    <aside id="preview-controls">
      <h1>Snakelet preview</h1>
      <h2>Replace the data with</h2>
      <a href="?learner=new">A fresh install</a>
      <a href="?learner=onboarded">A learner who has just onboarded</a>
      <a href="?learner=mid-course">A mid-course learner</a>
      <a href="?learner=content-update">A learner after a content update</a>
      <a href="?learner=finished">A finished learner</a>
      <a href="?learner=all-solved">Every challenge solved</a>
      <h2>Simulate</h2>
      <label><input type="checkbox" value="notifications" /> Denied notifications</label>
      <label><input type="checkbox" value="storage" /> Failing storage</label>
      <label><input type="checkbox" value="python" /> Failing interpreter</label>
    </aside>

<!-- Overrides the paths of react-native-share's FileProvider, which omit the files directory. -->
<paths>
    <files-path name="media" path="media/" />
</paths>
